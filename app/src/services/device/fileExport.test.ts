import { Directory } from "expo-file-system";
import { deviceFileExport } from "./fileExport";

jest.mock("expo-file-system", () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

const file = { name: "data.json", mimeType: "application/json", content: "{}" };
const createCodedError = (code) => Object.assign(new Error(code), { code });

test("the content is written to the picked directory", async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });

    expect(await deviceFileExport.saveFile(file)).toBe(true);
    expect(createFile).toHaveBeenCalledWith("data.json", "application/json");
    expect(write).toHaveBeenCalledWith("{}");
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
    "%s resolves to false",
    async (code) => {
        Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));
        expect(await deviceFileExport.saveFile(file)).toBe(false);
    },
);

test("any other error is rethrown", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError("ERR_UNABLE_TO_CREATE"));
    await expect(deviceFileExport.saveFile(file)).rejects.toThrow("ERR_UNABLE_TO_CREATE");
});
