import { createBillerSearch } from "./billerSearch";

const searchBillers = createBillerSearch([
    { id: "kaveri", name: "Kaveri Power (KPCL)", region: "Karnataka" },
    { id: "malabar", name: "Malabar Power", region: "Kerala" },
    { id: "setu", name: "सेतु बिजली", region: null },
]);

test.each([
    ["", ["kaveri", "malabar", "setu"]],
    ["kpcl", ["kaveri"]],
    [" POWER  kera", ["malabar"]],
    ["karnatka", ["kaveri"]],
    ["cavery power", ["kaveri"]],
    ["बिजली", ["setu"]],
    ["zzzz", []],
])("a search for %j finds %j", (text, expectedIds) => {
    expect(searchBillers(text).map(({ id }) => id)).toEqual(expectedIds);
});
