package explanation

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"terang/server/internal/biomarker"
)

//go:embed glossary/*.yaml
var glossaryFiles embed.FS

// Term is a word or phrase of radiology and check-up reports.
type Term struct {
	// Name is written as it is mid-sentence: "nodule", "BI-RADS".
	Name       string
	Aliases    []string
	Definition string
	Source     biomarker.Source
	// IsFinding is set for something that a report can state to be absent, unlike an organ or a kind of scan.
	IsFinding bool
}

// Glossary is the immutable set of terms. It is safe for concurrent use.
type Glossary struct {
	terms []*Term
	// termsByKey holds the singular and plural of each name, as buildTermKey writes them.
	termsByKey   map[string]*Term
	maxWordCount int
}

type glossaryFile struct {
	Findings []termDefinition `yaml:"findings"`
	Concepts []termDefinition `yaml:"concepts"`
}

type termDefinition struct {
	// Names starts with the display name.
	Names       []string `yaml:"names"`
	Definition  string   `yaml:"definition"`
	SourceTopic string   `yaml:"source"`
}

// LoadGlossary parses the embedded glossary and resolves its sources in catalogue.
func LoadGlossary(catalogue *biomarker.Catalogue) (*Glossary, error) {
	paths, err := fs.Glob(glossaryFiles, "glossary/*.yaml")
	if err != nil {
		return nil, err
	}
	glossary := &Glossary{termsByKey: map[string]*Term{}}
	for _, path := range paths {
		if err := glossary.addFile(path, catalogue); err != nil {
			return nil, fmt.Errorf("load %s: %w", path, err)
		}
	}
	return glossary, nil
}

// ListTerms returns every term.
func (g *Glossary) ListTerms() []*Term {
	return slices.Clone(g.terms)
}

// FindTerm returns the term with the given name or alias, ignoring case, hyphens and a plural ending.
func (g *Glossary) FindTerm(name string) (*Term, bool) {
	term, isFound := g.termsByKey[buildTermKey(name)]
	return term, isFound
}

func (g *Glossary) addFile(path string, catalogue *biomarker.Catalogue) error {
	data, err := glossaryFiles.ReadFile(path)
	if err != nil {
		return err
	}
	var file glossaryFile
	if err := yaml.Unmarshal(data, &file); err != nil {
		return err
	}
	for index, definition := range slices.Concat(file.Findings, file.Concepts) {
		source, isFound := catalogue.FindSource(definition.SourceTopic)
		if !isFound || len(definition.Names) == 0 {
			return fmt.Errorf("term %q needs a name and a known source, got source %q", definition.Names, definition.SourceTopic)
		}
		term := &Term{
			Name: definition.Names[0], Aliases: definition.Names[1:], Definition: definition.Definition,
			Source: source, IsFinding: index < len(file.Findings),
		}
		if err := g.addTerm(term, definition.Names); err != nil {
			return err
		}
	}
	return nil
}

func (g *Glossary) addTerm(term *Term, names []string) error {
	g.terms = append(g.terms, term)
	for _, name := range names {
		singular := buildTermKey(name)
		g.maxWordCount = max(g.maxWordCount, len(strings.Fields(singular)))
		for _, key := range []string{singular, singular + "s", singular + "es"} {
			if other, isTaken := g.termsByKey[key]; isTaken && other != term {
				return fmt.Errorf("name %q belongs to both %q and %q", name, other.Name, term.Name)
			}
			g.termsByKey[key] = term
		}
	}
	return nil
}

func buildTermKey(name string) string {
	return strings.Join(strings.Fields(strings.ReplaceAll(strings.ToLower(name), "-", " ")), " ")
}
