package biomarker

import "slices"

// Topics of the general sources, for statements that no closer source covers.
const (
	TopicLabResults      = "understanding_lab_results"
	TopicFamilyHistory   = "family_history"
	TopicRadiologyReport = "radiology_report"
)

// Catalogue is the immutable set of biomarkers and sources. It is safe for concurrent use.
type Catalogue struct {
	biomarkers       []*Biomarker
	biomarkersByCode map[string]*Biomarker
	sourcesByTopic   map[string][]Source
}

// FindBiomarker returns the biomarker with the given code.
func (c *Catalogue) FindBiomarker(code string) (*Biomarker, bool) {
	biomarker, isFound := c.biomarkersByCode[code]
	return biomarker, isFound
}

// ListBiomarkers returns every biomarker in panel order.
func (c *Catalogue) ListBiomarkers() []*Biomarker {
	return slices.Clone(c.biomarkers)
}

// FindSource returns the primary source of a topic in data/sources.yaml.
func (c *Catalogue) FindSource(topic string) (Source, bool) {
	sources := c.sourcesByTopic[topic]
	if len(sources) == 0 {
		return Source{}, false
	}
	return sources[0], true
}
