export const deviceFileExport = {};
