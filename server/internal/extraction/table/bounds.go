package table

import (
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// joinBoundColumns reads a range whose bounds have columns of their own.
func (p *page) joinBoundColumns(owner *entry) []band {
	bounds := map[role]*layout.Token{}
	for _, token := range owner.fields.Filter(notation.KindNumber) {
		if token != owner.values[0].Token {
			bounds[p.findColumn(token).role] = token
		}
	}
	switch low, high := bounds[roleLow], bounds[roleHigh]; {
	case low != nil && high != nil:
		return []band{{Token: high, line: owner.line, text: low.Text + " - " + high.Text}}
	case low != nil:
		return []band{{Token: low, line: owner.line, text: ">" + low.Text}}
	case high != nil:
		return []band{{Token: high, line: owner.line, text: "<" + high.Text}}
	default:
		return nil
	}
}

// restoreRangeDash reads two numbers in the range column as a range whose dash OCR lost.
func (p *page) restoreRangeDash(owner *entry) []band {
	if !p.IsRecognized {
		return nil
	}
	bounds := owner.fields.Filter(notation.KindNumber).FilterFunc(func(token *layout.Token) bool {
		isInRangeColumn := p.findColumn(token).role == roleRange || owner.measureColumnShare(token, notation.KindInterval) >= minColumnShare
		return isInRangeColumn && token != owner.values[0].Token
	})
	if len(bounds) != 2 {
		return nil
	}
	bounds[0].IsUncertain = true
	return []band{{Token: bounds[0], line: owner.line, text: bounds[0].Text + " - " + bounds[1].Text}}
}
