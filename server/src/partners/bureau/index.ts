export const bureauSettings = {};

export function createBureauClients(_config: object): null {
    return null;
}
