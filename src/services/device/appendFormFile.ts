import type { AppendFormFile } from './captureTypes';

/** React Native's `XMLHttpRequest` reads a `{ uri, name, type }` part from disk in native code. */
export const appendFormFile: AppendFormFile = async (form, fieldName, file) => {
  // The DOM's FormData type does not declare this kind of part.
  form.append(fieldName, file as unknown as Blob);
};
