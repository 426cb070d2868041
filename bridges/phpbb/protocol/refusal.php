<?php

namespace rpgcommunity\bridge\protocol;

/** An answer of "no", which changes nothing on the board. */
class refusal extends \Exception
{
	/** @var array */
	public $answer;

	public function __construct(string $reason, array $details = [])
	{
		parent::__construct($reason);
		$this->answer = ['refused' => $reason] + $details;
	}

	public static function unless(bool $condition, string $reason, array $details = []): void
	{
		if (!$condition)
		{
			throw new self($reason, $details);
		}
	}
}
