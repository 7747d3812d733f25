import { instrumentImport } from "@seedhi/server/features/invest/importInstruments";
import { readCsv } from "@seedhi/server/platform/csv/readCsv";
import type { SeedStep } from "./seedStep";

// Every issuer is invented. The first bond's yield waits for approval in the staff console.
const INSTRUMENTS_CSV = `id,kind,issuer,rating,ytm,tenure_months,payout,min_invest,unit_amount
tejas-microcredit,bond,Tejas Microcredit,BBB-,14.1%,18,monthly,10000,10000
kanak-gold-loans,bond,Kanak Gold Loans,BBB+,13.25%,24,monthly,10000,10000
rath-vehicle-finance,bond,Rath Vehicle Finance,A-,11.8%,18,quarterly,10000,1000
aangan-housing,bond,Aangan Housing Finance,A+,10.5%,36,quarterly,10000,1000
kiran-solar,bond,Kiran Solar Parks,AA-,9.6%,48,half_yearly,100000,100000
dhruv-logistics,bond,Dhruv Logistics,AA,9.1%,36,at_maturity,10000,1000
mahapath-highways,bond,Mahapath Highways,AAA,7.85%,60,yearly,10000,1000
ankur-sfb-60,fd,Ankur Small Finance Bank,,9%,60,at_maturity,5000,
ankur-sfb-18,fd,Ankur Small Finance Bank,,8.4%,18,at_maturity,5000,
sanchay-sfb-24,fd,Sanchay Small Finance Bank,,8.25%,24,quarterly,10000,
tarang-bank-36,fd,Tarang Bank,,7.4%,36,at_maturity,1000,
setu-bank-12,fd,Setu Bank,,7.1%,12,at_maturity,1000,
`;

export const seedInstruments: SeedStep = async (context) => {
    await instrumentImport.importRows(
        context,
        readCsv(Buffer.from(INSTRUMENTS_CSV), instrumentImport.rowSchema),
    );
};
