package biomarker

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"sync"

	"go.yaml.in/yaml/v3"
)

//go:embed data/*.yaml data/panels/*.yaml
var embeddedFiles embed.FS

var loadEmbeddedCatalogue = sync.OnceValues(func() (*Catalogue, error) {
	return readCatalogue(embeddedFiles)
})

// LoadCatalogue returns the embedded catalogue, which is parsed once per process.
func LoadCatalogue() (*Catalogue, error) {
	return loadEmbeddedCatalogue()
}

type panelDefinition struct {
	Panel     `yaml:",inline"`
	FileNames []string `yaml:"files"`
}

func readCatalogue(files fs.FS) (*Catalogue, error) {
	catalogue := &Catalogue{biomarkersByCode: map[string]*Biomarker{}}
	if err := decodeFile(files, "data/sources.yaml", &catalogue.sourcesByTopic); err != nil {
		return nil, err
	}
	var panels []panelDefinition
	if err := decodeFile(files, "data/panels.yaml", &panels); err != nil {
		return nil, err
	}
	for _, panel := range panels {
		for _, fileName := range panel.FileNames {
			if err := catalogue.readBiomarkers(files, "data/panels/"+fileName, panel.Panel); err != nil {
				return nil, err
			}
		}
	}
	return catalogue, nil
}

func (c *Catalogue) readBiomarkers(files fs.FS, path string, panel Panel) error {
	var definitions []biomarkerDefinition
	if err := decodeFile(files, path, &definitions); err != nil {
		return err
	}
	for _, definition := range definitions {
		if _, isDuplicate := c.biomarkersByCode[definition.Code]; isDuplicate {
			return fmt.Errorf("%s: duplicate biomarker code %q", path, definition.Code)
		}
		if err := definition.validate(); err != nil {
			return fmt.Errorf("%s: biomarker %q: %w", path, definition.Code, err)
		}
		biomarker := definition.buildBiomarker(panel)
		c.biomarkers = append(c.biomarkers, biomarker)
		c.biomarkersByCode[biomarker.Code] = biomarker
	}
	return nil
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
