export const getMethodIcon = (method) => (method === 'faceId' ? 'face-recognition' : 'fingerprint');
