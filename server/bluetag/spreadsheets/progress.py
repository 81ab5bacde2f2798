"""Progress bars on stderr, which appear only when a step takes noticeable time."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, TypeVar

from tqdm import tqdm

BAR_OPTIONS: dict[str, Any] = {"delay": 0.5, "mininterval": 0.5, "leave": False, "unit": ""}

ItemT = TypeVar("ItemT")


def show_progress(items: Iterable[ItemT], description: str) -> Iterable[ItemT]:
    return tqdm(items, desc=description, **BAR_OPTIONS)


def iterate_batches(
    items: Sequence[ItemT], description: str, batch_size: int = 5000
) -> Iterator[Sequence[ItemT]]:
    with tqdm(total=len(items), desc=description, **BAR_OPTIONS) as progress_bar:
        for start_index in range(0, len(items), batch_size):
            batch = items[start_index : start_index + batch_size]
            yield batch
            progress_bar.update(len(batch))
