export const browserFileExport = {};
