package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
)

// addReadingSentence writes "Your <qualifier>LDL cholesterol was 3.2 mmol/L on …, within …".
func (c *composer) addReadingSentence(separator, qualifier string, reading biomarker.Reading) {
	text := fmt.Sprintf("Your %s%s was %s.", qualifier, reading.Biomarker.SentenceName, c.describeReading(reading))
	c.addPersonal(separator, text, append(c.citeReadings(reading), citation.CiteSource(reading.Biomarker.Source))...)
	c.addCriticalNotice(reading)
}

// addReadingList lists every reading that needs attention, and as many others as fit.
func (c *composer) addReadingList(readings []biomarker.Reading) {
	adverseReadings := filterItems(readings, needsAttention)
	otherReadings := slices.DeleteFunc(slices.Clone(readings), needsAttention)
	listedReadings := takeFirst(otherReadings, max(0, maxListLength-len(adverseReadings)))
	for _, reading := range slices.Concat(adverseReadings, listedReadings) {
		text := fmt.Sprintf("%s: %s.", prose.Capitalize(reading.Biomarker.SentenceName), c.describeReading(reading))
		c.addPersonal(listItem, text, c.citeReadings(reading)...)
		c.addCriticalNotice(reading)
	}
	if len(listedReadings) < len(otherReadings) {
		c.addRemark(newParagraph, "You’ll find the rest in your report.")
	}
}

func (c *composer) addCriticalNotice(reading biomarker.Reading) {
	if notice := explanation.ComposeCriticalNotice(reading.Interpretation); notice != "" {
		c.addPersonal(sameParagraph, notice, c.citeReadings(reading)...)
	}
}

// addMeaning explains what a reading outside its range, or a qualitative one, can relate to.
func (c *composer) addMeaning(reading biomarker.Reading) {
	marker, interpretation := reading.Biomarker, reading.Interpretation
	switch {
	case interpretation.Flag == biomarker.FlagHigh || interpretation.IsPositive:
		c.addGeneral(newParagraph, marker.Explanation.High, marker.Source)
	case interpretation.Flag == biomarker.FlagLow || isInRange(reading) && (interpretation.IsQualitative || marker.IsTumourMarker):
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
	measurement, unit := reading.Measurement, c.question.Unit
	printedQuantity := biomarker.FormatMeasurement(measurement)
	if reading.Interpretation.IsQualitative {
		return "“" + printedQuantity + "”"
	}
	if unit == "" || measurement.Value == nil || unit == biomarker.NormalizeUnit(measurement.Unit) {
		return printedQuantity
	}
	value, isConvertible := reading.Biomarker.ConvertValue(*measurement.Value, measurement.Unit, unit)
	if !isConvertible {
		return printedQuantity
	}
	return fmt.Sprintf("%s (printed as %s)", biomarker.FormatQuantity(value, biomarker.ChooseDecimals(value), unit), printedQuantity)
}

func (c *composer) citeReadings(readings ...biomarker.Reading) []citation.Citation {
	var citations []citation.Citation
	for _, reading := range readings {
		if result, isFound := c.History.FindResult(reading.RowID); isFound {
			citations = append(citations, citation.CiteResult(result))
		}
	}
	return citations
}

func joinNames(readings []biomarker.Reading) string {
	var names []string
	for _, reading := range readings {
		names = append(names, reading.Biomarker.SentenceName)
	}
	return prose.JoinList(names)
}
