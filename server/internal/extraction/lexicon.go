package extraction

import (
	_ "embed"

	"terang/server/internal/extraction/vocabulary"
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var lexicon = vocabulary.MustDecode[struct {
	AlsoMeasuredInUrine []string             `yaml:"also_measured_in_urine"`
	GenericUrineNames   vocabulary.PhraseSet `yaml:"generic_urine_names"`
	BloodFilmRemarks    vocabulary.PhraseSet `yaml:"blood_film_remarks"`
	FastingCodes        map[string]string    `yaml:"fasting_codes"`
	NonFastingWords     vocabulary.PhraseSet `yaml:"non_fasting_words"`
	NonReportWords      vocabulary.PhraseSet `yaml:"non_report_words"`
	ReportWords         vocabulary.PhraseSet `yaml:"report_words"`
}](vocabularyData)
