package answer

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

// addReadingSentence writes "Your <qualifier>LDL cholesterol was 3.2 mmol/L on …, within …".
func (c *composer) addReadingSentence(separator, qualifier string, reading biomarker.Reading) {
	text := fmt.Sprintf("Your %s%s was %s.", qualifier, reading.Biomarker.SentenceName, c.describeReading(reading))
	c.addPersonal(separator, text, c.citeWithSource(reading)...)
	c.addNotices(reading)
}

// addReadingList lists every reading that needs attention, the most severe first, and as many others as fit.
func (c *composer) addReadingList(readings []biomarker.Reading) {
	listedCount := max(maxListLength, len(filterItems(readings, needsAttention)))
	for _, reading := range takeFirst(sortBySeverity(readings), listedCount) {
		text := fmt.Sprintf("%s: %s.", prose.Capitalize(reading.Biomarker.SentenceName), c.describeReading(reading))
		if c.hidesName(reading.Biomarker) {
			text = prose.Capitalize(describeUnnamedResult(reading)) + " is one to discuss with a doctor."
		}
		c.addPersonal(listItem, text, c.citeReadings(reading)...)
		c.addNotices(reading)
	}
	if listedCount < len(readings) {
		c.addRemark(newParagraph, "You’ll find the rest in your report.")
	}
}

// hidesName reports a sensitive test that the question does not name.
func (c *composer) hidesName(marker *biomarker.Biomarker) bool {
	return marker.IsSensitive && !slices.Contains(c.question.ListBiomarkerCodes(), marker.Code)
}

func describeUnnamedResult(reading biomarker.Reading) string {
	return fmt.Sprintf("the %s result of %s", strings.ToLower(reading.Biomarker.Panel.Name), calendar.FormatDate(reading.Date))
}

// addMeaning explains what a reading outside its range, or a qualitative one, can relate to.
func (c *composer) addMeaning(reading biomarker.Reading) {
	marker, interpretation := reading.Biomarker, reading.Interpretation
	isNegativeScreen := isInRange(reading) && (interpretation.IsQualitative || marker.IsTumourMarker)
	switch {
	case interpretation.Flag == biomarker.FlagHigh || interpretation.IsPositive:
		c.addGeneral(newParagraph, marker.Explanation.High, marker.Source)
	case interpretation.Flag == biomarker.FlagLow || isNegativeScreen:
		c.addGeneral(newParagraph, marker.Explanation.Low, marker.Source)
	}
}

// describeReading writes "3.2 mmol/L on 5 Mar 2026, within the lab’s range (up to 3.4 mmol/L)".
func (c *composer) describeReading(reading biomarker.Reading) string {
	text := c.formatDatedQuantity(reading)
	if position := explanation.DescribePosition(reading.Measurement, reading.Interpretation); position != "" {
		text += ", " + position
	}
	return text
}

func (c *composer) formatDatedQuantity(reading biomarker.Reading) string {
	return c.formatQuantity(reading) + " on " + calendar.FormatDate(reading.Date)
}

// formatQuantity writes a reading as printed or, when the question names another unit, in both.
func (c *composer) formatQuantity(reading biomarker.Reading) string {
	printedQuantity := biomarker.FormatMeasurement(reading.Measurement)
	if reading.Interpretation.IsQualitative {
		return "“" + printedQuantity + "”"
	}
	quantity, isConvertible := c.formatInAskedUnit(reading)
	if !isConvertible || c.question.Unit == biomarker.NormalizeUnit(reading.Measurement.Unit) {
		return printedQuantity
	}
	return fmt.Sprintf("%s (printed as %s)", quantity, printedQuantity)
}

// formatInAskedUnit returns false when the question names no unit that reading converts to.
func (c *composer) formatInAskedUnit(reading biomarker.Reading) (string, bool) {
	measurement, unit := reading.Measurement, c.question.Unit
	if unit == "" || measurement.Value == nil {
		return "", false
	}
	value, isConvertible := reading.Biomarker.ConvertValue(*measurement.Value, measurement.Unit, unit)
	return formatComputedQuantity(value, unit), isConvertible
}

func formatComputedQuantity(value float64, unit string) string {
	return biomarker.FormatQuantity(value, biomarker.ChooseDecimals(value), unit)
}

func (c *composer) citeReadings(readings ...biomarker.Reading) []citation.Citation {
	var citations []citation.Citation
	for _, reading := range readings {
		if result, isFound := c.History.FindResult(reading.RowID); isFound {
			citations = append(citations, c.citeResult(result))
		}
	}
	return citations
}

func (c *composer) citeWithSource(reading biomarker.Reading) []citation.Citation {
	return append(c.citeReadings(reading), citation.CiteSource(reading.Biomarker.Source))
}

func (c *composer) citeResult(result *report.Result) citation.Citation {
	if c.hidesName(result.Biomarker) {
		return citation.CiteResultWithoutName(result)
	}
	return citation.CiteResult(result)
}

func joinNames(readings []biomarker.Reading) string {
	var names []string
	for _, reading := range readings {
		names = append(names, reading.Biomarker.SentenceName)
	}
	return prose.JoinList(names)
}
