export const STORAGE_FAILURE_MESSAGE =
  'Nothing was changed. Check that your phone has free space, then try again.';
