export function useIndexer () {}
