// What Node, browsers and Hermes all add to the language. The contract may use nothing else of theirs.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
