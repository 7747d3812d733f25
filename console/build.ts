import { buildConsole } from "./buildConsole";

await buildConsole();
