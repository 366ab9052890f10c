import { File } from 'expo-file-system';

export const sizeOfFile = async (uri) => new File(uri).size;
