package mapping

// MapItems applies mapItem to each of items. The result is never nil, so it encodes as a JSON array.
func MapItems[Item, Mapped any](items []Item, mapItem func(Item) Mapped) []Mapped {
	mapped := make([]Mapped, len(items))
	for index, item := range items {
		mapped[index] = mapItem(item)
	}
	return mapped
}
