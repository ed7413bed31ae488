-- The directories that a share can be saved to, depth first. Parameter: the id of the root directory.
WITH RECURSIVE tree (id, name, depth, sort_key) AS (
  SELECT id, name, 0, sort_key FROM non_vault_directories WHERE parent_id = ?
  UNION ALL
  SELECT child.id, child.name, tree.depth + 1, child.sort_key
  FROM tree JOIN non_vault_directories AS child ON child.parent_id = tree.id
  ORDER BY 3 DESC, 4
)
SELECT id, name, depth FROM tree
