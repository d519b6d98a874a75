package wearable

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/metric"
)

// source is a provider together with a metric for which it has stored values.
type source struct {
	Provider metric.Provider
	Metric   metric.Key
}

// listSources probes the index once for each connection and metric. SELECT DISTINCT would read every sample.
func listSources(db *gorm.DB, userID uuid.UUID) ([]source, error) {
	var keys []string
	for _, definition := range metric.ListDefinitions() {
		keys = append(keys, string(definition.Key))
	}
	var sources []source
	err := db.Raw(`
		SELECT sample.provider, sample.metric
		FROM wearable_connections AS connection, unnest(string_to_array(?, ',')) AS metric_key, LATERAL (
			SELECT provider, metric FROM daily_metrics
			WHERE user_id = connection.user_id AND provider = connection.provider AND metric = metric_key
			LIMIT 1
		) AS sample
		WHERE connection.user_id = ?`, strings.Join(keys, ","), userID).Scan(&sources).Error
	if err != nil {
		return nil, fmt.Errorf("select available metrics: %w", err)
	}
	return sources, nil
}
