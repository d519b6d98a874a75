package api

import (
	"encoding/json"
	"reflect"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"terang/server/internal/api/openapi"
)

const generatedResponseCount = 100

func requireStandardEncoding[Response any](t *testing.T) {
	generator := rapid.MakeCustom[Response](rapid.MakeConfig{Types: map[reflect.Type]*rapid.Generator[any]{
		reflect.TypeFor[time.Time](): rapid.Just(time.Date(2026, time.March, 5, 0, 0, 0, 0, time.UTC)).AsAny(),
	}})
	for seed := range generatedResponseCount {
		response := generator.Example(seed)
		expected, err := json.Marshal(response)
		require.NoError(t, err)

		actual, err := jsonCodec{}.Marshal(response)

		require.NoError(t, err)
		require.JSONEq(t, string(expected), string(actual), "seed %d", seed)
	}
}

// goccy/go-json compiles an encoder for each type, and mishandles some combinations of optional fields.
func TestCodecEncodesNestedResponsesAsStandardLibraryDoes(t *testing.T) {
	t.Run("ReportDetail", requireStandardEncoding[openapi.ReportDetail])
	t.Run("TrendDetail", requireStandardEncoding[openapi.TrendDetail])
	t.Run("Spark", requireStandardEncoding[openapi.Spark])
	t.Run("ChatMessage", requireStandardEncoding[openapi.ChatMessage])
	t.Run("MetricSeries", requireStandardEncoding[openapi.MetricSeries])
	t.Run("DailyMetricList", requireStandardEncoding[openapi.DailyMetricList])
	t.Run("Session", requireStandardEncoding[openapi.Session])
}
