<?php

namespace rpgcommunity\bridge\protocol;

use rpgcommunity\bridge\board\board;

/** A group of the protocol's actions. Each is a method from the request's fields to the answer's. */
abstract class action
{
	/** @var board */
	protected $board;

	/** @var \phpbb\config\config */
	protected $config;

	public function __construct(board $board)
	{
		$this->board = $board;
		$this->config = $board->config;
	}
}
