export async function loadSampleLibrary (library) {}
