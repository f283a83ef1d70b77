/** A word or phrase and its box, with the origin at the top left. Fragments arrive in no fixed order. */
export interface TextFragment {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}
