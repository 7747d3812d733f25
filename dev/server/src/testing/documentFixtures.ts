export const SAMPLE_PDF = Buffer.from("%PDF-1.4\n% Salary slip for December\n%%EOF\n");

/** A 1 × 1 pixel image. */
export const SAMPLE_PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQMAAAAl21bKAAAAA1BMVEViZfE+GX/8AAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==",
    "base64",
);
