// The directories that exist in every library. Native code uses the same ids.

export const ROOT_DIRECTORY_ID = '00000000-0000-4000-8000-000000000001'
export const INBOX_DIRECTORY_ID = '00000000-0000-4000-8000-000000000002'
export const VAULT_DIRECTORY_ID = '00000000-0000-4000-8000-000000000003'
