"""Copy orders from the old table to the new one, in batches."""

import argparse
import sqlite3

SELECT_BATCH = "SELECT id, route, total FROM old_orders WHERE id > ? ORDER BY id LIMIT ?"
INSERT_ORDER = "INSERT OR IGNORE INTO orders (id, route, total_cents) VALUES (?, ?, ?)"


def migrate_orders(connection, batch_size):
    last_id = 0
    while rows := connection.execute(SELECT_BATCH, (last_id, batch_size)).fetchall():
        # One transaction for each batch, so that an interrupted run can be repeated.
        with connection:
            for order_id, route, total in rows:
                connection.execute(INSERT_ORDER, (order_id, route, round(total * 100)))
        last_id = rows[-1][0]
        print(f"Copied orders up to {last_id}")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--batch-size", type=int, default=500)
    migrate_orders(sqlite3.connect("bookings.db"), parser.parse_args().batch_size)
