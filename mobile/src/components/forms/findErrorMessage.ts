/** The first message in react-hook-form's errors, which nest like the form's values. */
export function findErrorMessage(errors: object | undefined): string | undefined {
  if (!errors) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}
