import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

const DEV_IMPORTS = { regex: "^@seedhi/dev-|/dev/", message: "Only tests import from dev/." };

const APP_IMPORTS = [
    DEV_IMPORTS,
    { regex: "^@seedhi/(server|console)", message: "The app reaches the server over HTTP." },
    {
        regex: "^(lucide-react-native|date-fns|date-fns/locale)$",
        allowTypeImports: true,
        message: "Import one module by its path: the barrel adds megabytes to the bundle.",
    },
];

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: { "no-restricted-imports": ["error", { patterns }] },
    };
}

function forbidLayers(layers) {
    return {
        regex: `(^|/)\\.\\./(${layers.join("|")})(/|$)`,
        allowTypeImports: true,
        message: "This import goes against the layer order in docs/architecture.md.",
    };
}

export default defineConfig(
    globalIgnores([
        "**/dist",
        "**/.expo",
        ".cache",
        "test-results",
        "**/*.generated.js",
        "app/uniwind-types.d.ts",
    ]),
    expoConfig,
    {
        settings: {
            "import/resolver": { typescript: { project: "tsconfig.json" } },
            "import/ignore": ["node_modules"],
        },
        rules: {
            "import/no-cycle": ["error", { ignoreExternal: true }],
            eqeqeq: "error",
            "no-nested-ternary": "error",
        },
    },
    {
        files: ["**/*.js"],
        languageOptions: {
            globals: { __dirname: "readonly", jest: "readonly", Buffer: "readonly" },
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        extends: [typescriptEslint.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            "@typescript-eslint/switch-exhaustiveness-check": [
                "error",
                { considerDefaultExhaustiveForUnions: true },
            ],
        },
    },
    { files: TEST_FILES, extends: [typescriptEslint.configs.recommended] },
    {
        files: ["**/*.{ts,tsx}"],
        rules: {
            "@typescript-eslint/no-unused-vars": [
                "error",
                { argsIgnorePattern: "^_", ignoreRestSiblings: true },
            ],
        },
    },

    restrictImports(
        ["core/**"],
        [
            {
                regex: "^(node:|react|@seedhi/)|^date-fns$",
                message: "core is pure TypeScript that also runs on Hermes.",
            },
        ],
    ),
    {
        files: ["core/**", "server/src/features/**"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
                    message: "Take the time as an argument or from context.clock.",
                },
            ],
        },
    },
    restrictImports(
        ["server/**", "console/**"],
        [
            DEV_IMPORTS,
            {
                regex: "^@seedhi/(app|server|console)",
                message: "These workspaces meet only over HTTP.",
            },
        ],
    ),
    restrictImports(
        ["server/src/{platform,partners}/**"],
        [DEV_IMPORTS, forbidLayers(["features"])],
    ),
    restrictImports(["app/**/*.{ts,tsx}"], APP_IMPORTS),
    restrictImports(
        ["app/src/screens/**/*.tsx"],
        [
            ...APP_IMPORTS,
            { regex: "^\\.(?!.*components/).*Screen$", message: "No screen imports another." },
        ],
    ),
    restrictImports(
        ["app/src/queries/**"],
        [...APP_IMPORTS, forbidLayers(["screens", "components", "navigation"])],
    ),
    restrictImports(
        ["app/src/services/**"],
        [...APP_IMPORTS, forbidLayers(["screens", "components", "navigation", "queries"])],
    ),
    restrictImports(
        ["app/src/{components,theme}/**"],
        [...APP_IMPORTS, forbidLayers(["screens", "navigation", "queries", "services"])],
    ),
);
