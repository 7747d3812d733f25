export const deviceDocuments = {};
