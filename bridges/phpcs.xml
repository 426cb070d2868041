<?xml version="1.0"?>
<!-- phpBB's own style: tabs, and braces on lines of their own. -->
<ruleset name="phpBB extension">
	<file>phpbb</file>
	<arg name="extensions" value="php"/>
	<rule ref="Generic.PHP.Syntax"/>
	<rule ref="Generic.PHP.NoSilencedErrors"/>
	<rule ref="Generic.PHP.DeprecatedFunctions"/>
	<rule ref="Generic.CodeAnalysis.UnusedFunctionParameter"/>
	<rule ref="Generic.ControlStructures.InlineControlStructure"/>
	<rule ref="Generic.Functions.OpeningFunctionBraceBsdAllman"/>
	<rule ref="Generic.WhiteSpace.DisallowSpaceIndent"/>
	<rule ref="Squiz.WhiteSpace.SuperfluousWhitespace"/>
	<rule ref="Squiz.PHP.Eval"/>
</ruleset>
