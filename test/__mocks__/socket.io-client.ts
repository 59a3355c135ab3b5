// Jest applies this mock to every test, so that no test opens a connection.
export {createFakeSocket as io} from '../support/FakeSocket';
