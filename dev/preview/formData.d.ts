// The DOM types replace React Native's FormData, whose append() also takes a {uri, name, type} part.
interface FormData {
  append(name: string, value: object): void;
}
