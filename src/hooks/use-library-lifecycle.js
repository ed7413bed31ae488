export function useLibraryLifecycle () {}
