const { writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { projectRoot, transformer, transformerPath } = require("../metro.config.js");

// Metro emits `__d(factory)`. This shim runs the factory, whose only dependency is uniwind.
const MODULE_SHIM = `const __d = (factory) => factory(global, () => require("uniwind"), 0, 0, {}, {}, []);`;

/** Compiles `global.css` with Metro's transformer, so that tests see the real native styles. */
module.exports = async function buildStyles() {
    const { output } = await require(transformerPath).transform(
        transformer,
        projectRoot,
        "global.css",
        Buffer.from(""),
        {
            platform: "android",
            type: "module",
            dev: false,
            minify: false,
        },
    );
    await writeFile(
        join(__dirname, "styles.generated.js"),
        `${MODULE_SHIM}\n${output[0].data.code}`,
    );
};
