package geometry

import (
	"slices"

	"gonum.org/v1/gonum/stat"
)

// ComputeQuantile returns the given quantile of measure over items, or 0 if there are no items.
func ComputeQuantile[Item any](items []Item, quantile float64, measure func(Item) float64) float64 {
	if len(items) == 0 {
		return 0
	}
	values := make([]float64, len(items))
	for index, item := range items {
		values[index] = measure(item)
	}
	slices.Sort(values)
	return stat.Quantile(quantile, stat.Empirical, values, nil)
}

// ComputeMedian returns the median of measure over items, or 0 if there are no items.
func ComputeMedian[Item any](items []Item, measure func(Item) float64) float64 {
	return ComputeQuantile(items, 0.5, measure)
}
