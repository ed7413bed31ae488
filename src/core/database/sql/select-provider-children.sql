-- One page of a directory. The key is not the name because iOS limits a page token to 500 bytes.
-- Parameters: parent_id, then created_at and id of the last row of the previous page, then the page size.
SELECT * FROM provider_items
WHERE parent_id = ? AND (created_at, id) > (CAST(? AS INTEGER), ?)
ORDER BY created_at, id
LIMIT ?
