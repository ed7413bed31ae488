// The page for each route. src/hooks/route-paths.js builds the paths.

import * as paths from '#src/hooks/route-paths.js'
import { AudioPlayerPage } from '#src/pages/audio-player-page.js'
import { BrowsePage } from '#src/pages/browse-page.js'
import { CategoryPage } from '#src/pages/category-page.js'
import { CollectionPage } from '#src/pages/collection-page.js'
import { DirectoryPage } from '#src/pages/directory-page.js'
import { DuplicatesPage } from '#src/pages/duplicates-page.js'
import { InboxPage } from '#src/pages/inbox-page.js'
import { LicensesPage } from '#src/pages/licenses-page.js'
import { PrivacyPage } from '#src/pages/privacy-page.js'
import { SearchPage } from '#src/pages/search-page.js'
import { SettingsPage } from '#src/pages/settings-page.js'
import { StorageListPage } from '#src/pages/storage-list-page.js'
import { StoragePage } from '#src/pages/storage-page.js'
import { VaultPage } from '#src/pages/vault-page.js'
import { ViewerPage } from '#src/pages/viewer-page.js'

export const routes = [
  { path: paths.INBOX_PATH, element: <InboxPage /> },
  { path: paths.BROWSE_PATH, element: <BrowsePage /> },
  { path: paths.getDirectoryPath(':directoryId'), element: <DirectoryPage /> },
  { path: paths.getCategoryPath(':categoryId'), element: <CategoryPage /> },
  { path: paths.getCollectionPath(':collectionId'), element: <CollectionPage /> },
  { path: paths.VAULT_PATH, element: <VaultPage /> },
  { path: paths.SEARCH_PATH, element: <SearchPage /> },
  { path: paths.STORAGE_PATH, element: <StoragePage /> },
  { path: paths.getStorageListPath(), element: <StorageListPage /> },
  { path: paths.DUPLICATES_PATH, element: <DuplicatesPage /> },
  { path: paths.SETTINGS_PATH, element: <SettingsPage /> },
  { path: paths.LICENSES_PATH, element: <LicensesPage /> },
  { path: paths.PRIVACY_PATH, element: <PrivacyPage /> },
  { path: paths.getViewerPath(':fileId'), element: <ViewerPage /> },
  { path: paths.PLAYER_PATH, element: <AudioPlayerPage /> }
]
