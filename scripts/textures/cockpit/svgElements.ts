// The DOM elements that the drawings' react-native-svg components stand for in a static SVG document.
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Text = 'text';
