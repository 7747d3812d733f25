export const appPort = Number(process.env.E2E_PORT ?? 4300);
export const apiPort = appPort + 1;
export const standInPort = appPort + 2;

export const appUrl = `http://127.0.0.1:${appPort}`;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const standInUrl = `http://127.0.0.1:${standInPort}`;
