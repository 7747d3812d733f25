import type { FileName } from "./standIns/bureau/records";

function defineLogin(serial: number, name: string, dob: string, pincode: string) {
    const digits = String(serial).padStart(4, "0");
    return { phone: `900000${digits}`, name, dob, pan: `ZZZPT${digits}Z`, pincode };
}

/** Each key also names the file that the bureau stand-ins hold for that login. */
export const testLogins = {
    typical: defineLogin(1, "Ananya Sharma", "1992-04-18", "560001"),
    excellent: defineLogin(2, "Vikram Iyer", "1984-11-02", "600004"),
    damaged: defineLogin(3, "Rohit Verma", "1989-07-23", "110017"),
    noFile: defineLogin(4, "Sneha Patil", "2003-01-30", "411004"),
    tooNew: defineLogin(5, "Arjun Das", "2002-09-12", "700019"),
    verification: defineLogin(6, "Farah Khan", "1990-06-05", "400050"),
    mismatch: defineLogin(7, "Manoj Nair", "1987-02-14", "682016"),
    bureauDown: defineLogin(8, "Pooja Reddy", "1994-12-09", "500034"),
    alternateMobile: defineLogin(9, "Harpreet Singh", "1986-03-27", "160017"),
    questions: defineLogin(10, "Joseph D’Souza", "1981-10-16", "403001"),
    demographics: defineLogin(11, "Kavya", "1996-05-21", "570001"),
} satisfies Partial<Record<FileName, object>>;

export type TestLoginName = keyof typeof testLogins;
