import { formatCibilReport } from "../standIns/bureau/cibilReport";
import { formatExperianReport } from "../standIns/bureau/experianReport";
import { damagedTemplate } from "../standIns/bureau/namedTemplates";
import { renderFile } from "../standIns/bureau/renderFile";
import { testLogins } from "../testLogins";

const dates = { boundOn: "2027-01-08", reportDate: "2027-01-08" };

/** The `damaged` login's file in each wire format, for tests of the readers. */
export const bureauReplies = {
    cibil: JSON.stringify({
        GetCustomerAssetsResponse: {
            ResponseStatus: "Success",
            GetCustomerAssetsSuccess: formatCibilReport(
                renderFile(damagedTemplate, "cibil", dates),
                testLogins.damaged,
            ),
        },
    }),
    experian: formatExperianReport(
        renderFile(damagedTemplate, "experian", dates),
        testLogins.damaged,
    ),
};
