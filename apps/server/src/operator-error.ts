/** Something that the operator must put right. The command prints the message, with no stack. */
export class OperatorError extends Error {}
