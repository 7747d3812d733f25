/** Returns a function that lists the fields of a lender consent in the user's language. */
export function useSharedFieldsFormat(): (fields: string[]) => string {
    return (fields) => fields.join(", ");
}
