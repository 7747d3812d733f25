import { expect, test } from "vitest";
import {
    amountCell,
    booleanCell,
    dateCell,
    defineEnumCell,
    defineIntegerCell,
    defineListCell,
    idCell,
    percentCell,
} from "./cells";

const cells = {
    id: idCell,
    amount: amountCell,
    percent: percentCell,
    boolean: booleanCell,
    date: dateCell,
    score: defineIntegerCell(300, 900),
    list: defineListCell(defineEnumCell(["income_proof", "bank_statement"])),
};

test.each([
    ["id", "Nilgiri-Bank", "nilgiri-bank"],
    ["amount", "Rs. 5 lakh", 5_00_000_00],
    ["percent", "10.50 % p.a.", 10.5],
    ["percent", "0.5%", 0.5],
    ["percent", "0", 0],
    ["boolean", "TRUE", true],
    ["boolean", "No", false],
    ["date", "2027-02-01", "2027-02-01"],
    ["date", "25/03/2027", "2027-03-25"],
    ["date", "1 Feb 2027", "2027-02-01"],
    ["score", "750.0", 750],
    ["list", "Income proof; BANK STATEMENT, income_proof", ["income_proof", "bank_statement"]],
])("the %s cell reads %j as %j", (cellName, text, expected) => {
    expect(cells[cellName].parse(text)).toEqual(expected);
});

test.each([
    ["id", "nilgiri bank", "must be an id"],
    ["amount", "1240,50", "ambiguous digit grouping"],
    ["amount", "500.000", "more than two decimals"],
    ["amount", "5E+05", "must be an amount"],
    ["percent", "0.55", "could mean 0.55% or 55%"],
    ["percent", "10.505", "at most two decimals"],
    ["percent", "105%", "up to 100"],
    ["boolean", "maybe", "must be yes or no"],
    ["date", "01/02/2027", "day-first or month-first"],
    ["date", "31/02/2027", "must be a date"],
    ["score", "75", "from 300 to 900"],
    ["score", "750.5", "whole number"],
    ["list", "income_proof, passport", 'has the item "passport"'],
])("the %s cell refuses %j: %s", (cellName, text, expected) => {
    expect(cells[cellName].safeParse(text).error.issues[0].message).toContain(expected);
});
