-- Returns no row before the first launch of the app has created the schema.
SELECT name FROM sqlite_master WHERE type = 'view' AND name = 'provider_items'
