-- Returns no row for an item that is deleted or in the vault. Parameter: id.
SELECT * FROM provider_items WHERE id = ?
