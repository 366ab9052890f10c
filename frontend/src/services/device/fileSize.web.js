export const sizeOfFile = async (uri) => (await (await fetch(uri)).blob()).size;
