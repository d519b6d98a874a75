package report

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction"
)

func newRowAt(biomarkerCode string, value, y float64) Row {
	return Row{
		ID:            uuid.New(),
		BiomarkerCode: biomarkerCode,
		Measurement:   biomarker.Measurement{Value: &value},
		PageNumber:    1,
		// As on a skewed photo, the box overlaps those of lines 0.02 away.
		BoundingBox: &document.Box{X: 0.1, Y: y, Width: 0.8, Height: 0.1},
	}
}

func confirmRow(row Row) Row {
	row.IsConfirmed = true
	return row
}

func TestMergeGivesNewIDOnlyToResultThatIsReadDifferently(t *testing.T) {
	current := []Row{newRowAt("alt", 30, 0.1), newRowAt("ast", 80, 0.12)}
	extracted := []Row{newRowAt("alt", 30, 0.1), newRowAt("ast", 30, 0.12)}

	assert.Equal(t, []Row{current[0], extracted[1]}, mergeRows(extracted, current, nil))
}

func TestMergeKeepsMappedLineAmongOverlappingUnmappedLines(t *testing.T) {
	current := []Row{newRowAt("", 1, 0.1), confirmRow(newRowAt("ggt", 22, 0.12)), newRowAt("", 3, 0.14)}
	extracted := []Row{newRowAt("", 1, 0.1), newRowAt("", 2, 0.12), newRowAt("", 3, 0.14)}

	assert.Equal(t, current, mergeRows(extracted, current, nil))
}

func TestMergeDistinguishesTwoRowsOfOneLine(t *testing.T) {
	diastolic := confirmRow(newRowAt("diastolic_blood_pressure", 85, 0.1))
	removed := []Row{newRowAt("systolic_blood_pressure", 0, 0.1)}
	extracted := []Row{newRowAt("systolic_blood_pressure", 120, 0.101), newRowAt("diastolic_blood_pressure", 80, 0.101)}

	assert.Equal(t, []Row{diastolic}, mergeRows(extracted, []Row{diastolic}, removed))
}

func TestMergeKeepsOnlyConfirmedRowsThatExtractionNoLongerFinds(t *testing.T) {
	confirmed := confirmRow(newRowAt("alt", 30, 0.1))

	assert.Equal(t, []Row{confirmed}, mergeRows(nil, []Row{confirmed, newRowAt("ast", 30, 0.5)}, nil))
}

func TestMergeDoesNotDuplicateResultThatTheMemberAdded(t *testing.T) {
	added := confirmRow(newRowAt("alt", 30, 0))
	added.PageNumber, added.BoundingBox = 0, nil

	assert.Equal(t, []Row{added}, mergeRows([]Row{newRowAt("alt", 30, 0.1)}, []Row{added}, nil))
}

func TestFailedExtractionKeepsEarlierResults(t *testing.T) {
	rows := []Row{newRowAt("alt", 30, 0.1)}
	report := Report{Status: StatusProcessing, Content: Content{Rows: rows}}

	report.applyExtraction(nil, newFailedExtraction(extraction.ErrorCodeUnreadablePhoto), time.Time{})

	assert.Equal(t, rows, report.Rows)
	assert.Equal(t, StatusReady, report.Status)
}
