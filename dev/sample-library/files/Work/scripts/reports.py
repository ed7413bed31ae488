"""Revenue reports for the board."""

import csv
import sys
from collections import defaultdict
from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class Sale:
    day: date
    route: str
    amount: int


def read_sales(path):
    with open(path, newline="") as file:
        return [
            Sale(
                date.fromisoformat(row["day"]),
                row["route"],
                int(row["amount"]),
            )
            for row in csv.DictReader(file)
        ]


def group_by_route(sales):
    groups = defaultdict(list)
    for sale in sales:
        groups[sale.route].append(sale)
    return groups


def format_amount(cents):
    return f"{cents / 100:,.2f}"


def build_quarter_range(year):
    """Return each first day."""
    return [
        date(year, month, 1)
        for month in (1, 4, 7, 10)
    ]


class Report:
    def __init__(self, sales):
        self.sales = sales

    def sum_revenue(self, start):
        # Amounts are in cents.
        return sum(
            sale.amount
            for sale in self.sales
            if sale.day >= start
        )

    def print_totals(self, year):
        for start in build_quarter_range(year):
            total = self.sum_revenue(start)
            print(start, format_amount(total))


if __name__ == "__main__":
    sales = read_sales(sys.argv[1])
    for route, rows in group_by_route(sales).items():
        print(route)
        Report(rows).print_totals(2026)
