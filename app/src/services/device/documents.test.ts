import { MAX_DOCUMENT_BYTES } from "@seedhi/core/api/applications";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { deviceDocuments } from "./documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function stubPickedFile(size) {
    const cachedCopy = {
        size,
        arrayBuffer: jest.fn(async () => Uint8Array.of(1, 2, 3).buffer),
        delete: jest.fn(),
    };
    File.mockImplementation(() => cachedCopy);
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ name: "slip.pdf", uri: "file:///cache/DocumentPicker/1.pdf" }],
    });
    return cachedCopy;
}

test("a picked file keeps its original name, not that of the cached copy", async () => {
    stubPickedFile(3);
    expect(await deviceDocuments.pickDocument()).toEqual({
        name: "slip.pdf",
        content: Uint8Array.of(1, 2, 3),
    });
});

test("an oversized file is refused without being read", async () => {
    const cachedCopy = stubPickedFile(MAX_DOCUMENT_BYTES + 1);
    await expect(deviceDocuments.pickDocument()).rejects.toMatchObject({
        code: "document_too_large",
    });
    expect(cachedCopy.arrayBuffer).not.toHaveBeenCalled();
});

test.each([3, MAX_DOCUMENT_BYTES + 1])(
    "the cached copy of a %i-byte file is deleted",
    async (size) => {
        const cachedCopy = stubPickedFile(size);
        await Promise.allSettled([deviceDocuments.pickDocument()]);
        expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
    },
);

test("cancelling the picker resolves to null", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceDocuments.pickDocument()).toBeNull();
});
