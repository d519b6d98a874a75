package report

import (
	"testing"

	"github.com/goccy/go-json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// SQL cannot migrate encrypted content, so a renamed field would silently drop what members have stored.
func TestStoredContentKeepsEveryField(t *testing.T) {
	const storedJSON = `{
		"type": "blood", "title": "Blood test", "errorCode": "processing_failed", "areWarningsDismissed": true,
		"fileCount": 1,
		"files": [{
			"id": "00000000-0000-0000-0000-000000000002", "index": 0, "contentType": "application/pdf", "byteCount": 9,
			"digest": "ab", "pageCount": 1, "pageNumbers": [3], "hasCopy": true
		}],
		"pages": [{"number": 1, "width": 1414, "height": 2000, "rotationDegrees": 90, "isLowResolution": true}],
		"rows": [{
			"id": "00000000-0000-0000-0000-000000000003", "code": "alt", "name": "SGPT", "page": 1,
			"measurement": {"value": 0, "decimals": 1, "unit": "U/L", "range": {"low": 0, "high": 41}, "printedFlag": "low"},
			"box": {"x": 0.1, "y": 0.2, "width": 0.7, "height": 0.02},
			"reviewReasons": ["flag_conflict"], "isConfirmed": true, "editCount": 2
		}],
		"removedRows": [{"id": "00000000-0000-0000-0000-000000000000", "name": "", "measurement": {"valueText": "<5", "range": {}}}],
		"narrative": {
			"impressions": [{"text": "A", "pageNumber": 1}],
			"followUps": [{"text": "B", "pageNumber": 1}],
			"findings": [{"text": "C", "pageNumber": 1}]
		},
		"dates": {
			"printed": "2026-03-05T00:00:00Z", "alternate": "2026-05-03T00:00:00Z", "birthDates": ["1980-01-02T00:00:00Z"],
			"isChosen": true, "isSettled": true
		}
	}`
	var content Content
	require.NoError(t, json.Unmarshal([]byte(storedJSON), &content))

	encoded, err := json.Marshal(content)

	require.NoError(t, err)
	assert.JSONEq(t, storedJSON, string(encoded))
}
