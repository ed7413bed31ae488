-- Returns a row when the second item contains the first at any depth. Parameters: item id, ancestor id.
WITH RECURSIVE ancestors (id) AS (
  SELECT parent_id FROM provider_items WHERE id = ?
  UNION
  SELECT directory.parent_id FROM ancestors JOIN non_vault_directories AS directory ON directory.id = ancestors.id
)
SELECT id FROM ancestors WHERE id = ?
