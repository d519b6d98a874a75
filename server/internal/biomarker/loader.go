package biomarker

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"sync"

	"go.yaml.in/yaml/v3"
)

//go:embed data/sources.yaml data/panels/*.yaml
var embeddedFiles embed.FS

var loadEmbeddedCatalogue = sync.OnceValues(func() (*Catalogue, error) {
	return readCatalogue(embeddedFiles)
})

// LoadCatalogue returns the embedded catalogue, which is parsed once per process.
func LoadCatalogue() (*Catalogue, error) {
	return loadEmbeddedCatalogue()
}

type panelDefinition struct {
	Panel      `yaml:",inline"`
	Biomarkers []biomarkerDefinition `yaml:"biomarkers"`
}

// readCatalogue orders panels by file name.
func readCatalogue(files fs.FS) (*Catalogue, error) {
	catalogue := &Catalogue{biomarkersByCode: map[string]*Biomarker{}}
	if err := decodeFile(files, "data/sources.yaml", &catalogue.sourcesByTopic); err != nil {
		return nil, err
	}
	paths, err := fs.Glob(files, "data/panels/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list panel files: %w", err)
	}
	for _, path := range paths {
		var panel panelDefinition
		if err := decodeFile(files, path, &panel); err != nil {
			return nil, err
		}
		if err := catalogue.addPanel(panel); err != nil {
			return nil, fmt.Errorf("load %s: %w", path, err)
		}
	}
	return catalogue, nil
}

func decodeFile(files fs.FS, path string, target any) error {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

func (c *Catalogue) addPanel(panel panelDefinition) error {
	c.panels = append(c.panels, panel.Panel)
	for index := range panel.Biomarkers {
		definition := &panel.Biomarkers[index]
		if _, isDuplicate := c.biomarkersByCode[definition.Code]; isDuplicate {
			return fmt.Errorf("duplicate biomarker code %q", definition.Code)
		}
		if err := definition.validate(); err != nil {
			return fmt.Errorf("biomarker %q: %w", definition.Code, err)
		}
		biomarker := definition.buildBiomarker(panel.Panel)
		c.biomarkers = append(c.biomarkers, biomarker)
		c.biomarkersByCode[biomarker.Code] = biomarker
	}
	return nil
}
