const CHUNK_SIZE = 8192;

export const encodeBase64 = bytes => {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    binary += String.fromCharCode.apply(
      null,
      bytes.subarray(offset, offset + CHUNK_SIZE),
    );
  }
  return btoa(binary);
};

export const decodeBase64 = text => {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) =>
    binary.charCodeAt(index),
  );
};
