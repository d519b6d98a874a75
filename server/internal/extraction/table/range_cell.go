package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// maxBandStep, as a fraction of a bound, is the gap between consecutive bands: "20-29", "30-100".
const maxBandStep = 0.06

// attachBandsAbove handles a range cell of several lines whose value is level with its middle or its last line.
func (p *page) attachBandsAbove(owner *entry) {
	cells, ownedCount := p.listCellsAboveRange(owner)
	start := len(cells) - ownedCount
	sequence := cells
	if ownRange := owner.fields.Filter(rangeKinds...).GetLast(); ownRange != nil {
		sequence = append(slices.Clone(cells), ownRange.Cell)
	}
	// Rows without padding have no wider gap, so the bands themselves show where the cell starts.
	for start > 0 && start < len(sequence) && areConsecutiveBands(sequence[start-1], sequence[start]) {
		start--
	}
	unclaimed := slices.DeleteFunc(cells[start:], func(cell *layout.Cell) bool { return p.claimedCells[cell] || !owner.spansCell(cell) })
	owner.details = append(p.claimCells(unclaimed), owner.details...)
}

// listCellsAboveRange returns the cells of the range column between the previous row and owner,
// from top to bottom. The last ownedCount of them lie below the widest gap.
func (p *page) listCellsAboveRange(owner *entry) (cells []*layout.Cell, ownedCount int) {
	lowerBox := owner.getFirstValue().Box
	widestGap := 0.0
	upper := owner.line.above
	for lineCount := 0; upper != nil && lineCount <= maxDetailLineCount; lineCount, upper = lineCount+1, upper.above {
		rangeCells, isWithinRow := p.listRangeCells(owner, upper)
		upperBox := upper.Box
		if len(rangeCells) > 0 {
			upperBox = rangeCells[0].Box
		} else if isWithinRow {
			continue
		}
		if gap := measureDistance(upperBox, lowerBox); gap > distanceTolerance*widestGap || upper.isHeader {
			widestGap, ownedCount = gap, len(cells)
		}
		if !isWithinRow || widestGap > maxWrapDistance*lowerBox.Height {
			break
		}
		cells, lowerBox = append(rangeCells, cells...), upperBox
	}
	return cells, ownedCount
}

// listRangeCells returns the cells of source that may be a line of the range cell of owner.
// isWithinRow is false when source holds anything but those cells and a part of the name of owner.
func (p *page) listRangeCells(owner *entry, source *line) (cells []*layout.Cell, isWithinRow bool) {
	nameBox := owner.getNameCell().Box
	if source.isHeader || (source.Box.X <= nameBox.Right() && source.Cells[0].Box.Center().Y < nameBox.Y) {
		return nil, false
	}
	cells = slices.DeleteFunc(slices.Clone(source.Cells), func(cell *layout.Cell) bool { return cell.Box.X <= nameBox.Right() })
	if len(cells) == 0 {
		return nil, true
	}
	tokens := layout.NewLine(cells).Tokens
	isBand := tokens.Contains(rangeKinds...) && !tokens.Contains(plainValueKinds...)
	isRemark := len(cells) == 1 && !tokens[0].HasKind(plainValueKinds...) && p.findColumn(tokens[0]).role == roleRange
	if !isBand && !isRemark {
		return nil, false
	}
	return cells, true
}

// areConsecutiveBands reports whether lower is the labelled band that follows upper: the female
// after the male one, or the one that starts where upper ends.
func areConsecutiveBands(upper, lower *layout.Cell) bool {
	upperClass, upperSex := classifyBand(upper.Terms)
	lowerClass, lowerSex := classifyBand(lower.Terms)
	if upperSex == biomarker.SexMale && lowerSex == biomarker.SexFemale {
		return true
	}
	if upperClass == bandUnlabelled || lowerClass == bandUnlabelled {
		return false
	}
	upperRange, lowerRange := parseCellRange(upper), parseCellRange(lower)
	return areBoundsAdjacent(upperRange.High, lowerRange.Low) || (lowerClass == bandAdverse && areBoundsAdjacent(lowerRange.High, upperRange.Low))
}

func parseCellRange(cell *layout.Cell) biomarker.Range {
	bounds, _ := notation.ParseRange(cell.Tokens.Filter(rangeKinds...).String(), notation.DecimalPoint)
	return bounds
}

func areBoundsAdjacent(end, start *float64) bool {
	return end != nil && start != nil && *start >= *end && *start-*end <= *start*maxBandStep
}
