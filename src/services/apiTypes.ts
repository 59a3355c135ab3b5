import type {components, paths} from './generated/schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation in the OpenAPI file, written as `'GET /me'`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends undefined
      ? never
      : `${Uppercase<M>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<E extends Endpoint> =
  E extends `${infer M} ${infer Path extends keyof paths}`
    ? NonNullable<paths[Path][Lowercase<M> & Method]>
    : never;

export type PathParameters<E extends Endpoint> =
  Operation<E>['parameters']['path'];

export type QueryParameters<E extends Endpoint> =
  Operation<E>['parameters']['query'];

export type RequestBody<E extends Endpoint> =
  Operation<E>['requestBody'] extends undefined
    ? undefined
    : NonNullable<Operation<E>['requestBody']> extends {
          content: {'application/json': infer Body};
        }
      ? Body
      : FormData;

type SuccessResponse<Responses> = Responses[keyof Responses &
  (200 | 201 | 202 | 204)];

export type ResponseBody<E extends Endpoint> =
  SuccessResponse<Operation<E>['responses']> extends {content: infer Content}
    ? Content extends {'application/json': infer Body}
      ? Body
      : ArrayBuffer
    : void;
